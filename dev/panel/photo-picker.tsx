import { useEffect, useState, type ReactNode } from 'react';

import type { BrowserServices, PickerRequest } from '@/dev/browser/create-browser-services';
import { storeExternalImages } from '@/dev/browser/file-dialogs';
import { getAssetSource } from '@/dev/fakes/fake-photo-library';
import { FileButton } from '@/dev/panel/controls';
import type { ScreenshotSource } from '@/domain/images/screenshot';

interface PickerDialogProps {
  services: BrowserServices;
  onClose(sources: ScreenshotSource[]): void;
}

function PickerDialog({ services, onClose }: PickerDialogProps): ReactNode {
  const { fileStore, photoLibrary } = services;

  // The picker covers the app, so it takes Escape before the app's back listeners do.
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      onClose([]);
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onClose]);

  function submitSelection(formData: FormData): void {
    onClose(photoLibrary.assets.filter(({ id }) => formData.has(id)).map(getAssetSource));
  }

  return (
    <form className="photo-picker" aria-label="Photo picker" action={submitSelection}>
      <header>
        <button type="button" onClick={() => onClose([])}>
          Cancel
        </button>
        <FileButton
          label="Browse files"
          onSelect={(files) => storeExternalImages(fileStore, files).then(onClose)}
        />
        <button>Add selected</button>
      </header>
      <div className="photo-grid">
        {photoLibrary.assets.map(({ id, uri }, index) => (
          <label key={id}>
            <img alt={`Photo ${index + 1}`} loading="lazy" src={fileStore.getObjectUrl(uri)} />
            <input type="checkbox" name={id} />
          </label>
        ))}
      </div>
    </form>
  );
}

/** A fake of the system's photo picker. */
export function PhotoPicker(services: BrowserServices): ReactNode {
  const { pickerRequests } = services;
  const [request, setRequest] = useState<PickerRequest | null>(null);
  useEffect(() => pickerRequests.addListener(setRequest), [pickerRequests]);

  function closePicker(sources: ScreenshotSource[]): void {
    request?.resolve(sources);
    setRequest(null);
  }

  return request !== null && <PickerDialog services={services} onClose={closePicker} />;
}
