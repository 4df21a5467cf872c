import { useAction } from '@/components/feedback/use-action';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';

export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  const [copyText] = useAction(async (text: string) => {
    await clipboard.copyText(text);
    showToast({ message: 'Copied' });
  });
  return copyText;
}
