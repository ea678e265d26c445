import { useAppDispatch } from '../../../store/hooks';
import { copyText } from '../../../store/textThunks';

/** Copies with an ASCII minus, because spreadsheets read the typographic one as text. */
export function useCopyText(): (text: string) => void {
  const dispatch = useAppDispatch();
  return text => void dispatch(copyText(text.replace(/−/g, '-')));
}
