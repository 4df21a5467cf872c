import { useEffect, useState, type ReactNode } from 'react';

import type { BrowserServices, PickerRequest } from '@/dev/browser/create-browser-services';
import { storeExternalImages } from '@/dev/browser/file-dialogs';
import { getAssetSource } from '@/dev/fakes/fake-photo-library';
import { FileButton } from '@/dev/panel/controls';
import type { ScreenshotSource } from '@/domain/screenshot';

/** Stands in for the system's photo picker. */
export function PhotoPicker({
  fileStore,
  photoLibrary,
  pickerRequests,
}: BrowserServices): ReactNode {
  const [request, setRequest] = useState<PickerRequest | null>(null);
  useEffect(() => pickerRequests.addListener(setRequest), [pickerRequests]);

  function closePicker(sources: ScreenshotSource[]): void {
    request?.resolve(sources);
    setRequest(null);
  }

  function submitSelection(formData: FormData): void {
    closePicker(photoLibrary.assets.filter(({ id }) => formData.has(id)).map(getAssetSource));
  }

  if (request === null) return null;
  return (
    <form className="photo-picker" aria-label="Photo picker" action={submitSelection}>
      <header>
        <button type="button" onClick={() => closePicker([])}>
          Cancel
        </button>
        <FileButton
          label="Browse files"
          onSelect={(files) => storeExternalImages(fileStore, files).then(closePicker)}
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
