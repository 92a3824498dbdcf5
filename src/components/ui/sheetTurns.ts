import {type RefObject, useLayoutEffect, useRef} from 'react';
import {create} from 'zustand';

const useMounted = create<{sheets: RefObject<() => void>[]}>(() => ({sheets: []}));

/** iOS never shows a modal that opens while another is up, so sheets take turns, oldest first. */
export function useSheetTurn(onClose: () => void): boolean {
  const sheet = useRef(onClose);
  useLayoutEffect(() => void (sheet.current = onClose));
  useLayoutEffect(() => {
    useMounted.setState(({sheets}) => ({sheets: [...sheets, sheet]}));
    return () => useMounted.setState(({sheets}) => ({sheets: sheets.filter(other => other !== sheet)}));
  }, []);
  return useMounted(({sheets}) => sheets[0] === sheet);
}

export const closeSheets = (): void => useMounted.getState().sheets.forEach(sheet => sheet.current());
