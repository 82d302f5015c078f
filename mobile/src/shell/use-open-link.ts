import { showToast } from '../ui/toast';
import { useServices } from './services';

/** Gives a function that opens an address, or shows it when this phone cannot. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();

  return (url) => {
    links.open(url).catch(() => showToast(`This phone couldn't open ${url}`));
  };
}
