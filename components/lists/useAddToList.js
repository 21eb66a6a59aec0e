import { useOpenForResult } from '../../hooks/useScreens';
import { useOverlays } from '../overlays/useOverlays';
import AddToListSheet from './AddToListSheet';

/** Returns a function that opens the "Add to list" sheet for an item. */
export function useAddToList() {
  const { openLayer, showToast } = useOverlays();
  const openForResult = useOpenForResult();

  return async function addToList(itemId) {
    const shouldCreateList = await openLayer((close) => (
      <AddToListSheet itemId={itemId} onCreateList={() => close(true)} onClose={close} />
    ));
    if (shouldCreateList && (await openForResult('ListEditor', { firstItemId: itemId }))) {
      showToast('Added to your new list');
    }
  };
}
