import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useSettledMessage } from './useSettledMessage';

interface NoticeText {
  title: string;
  message: string;
}

interface PendingNoticeProps {
  /** What to enter. */
  hint: NoticeText;
  /** Why complete entries give no answer. Replaces the hint once the user pauses. */
  problem: NoticeText | null;
}

/** Stands where the answer will be. */
export function PendingNotice({ hint, problem }: PendingNoticeProps): ReactElement {
  const isSettled = useSettledMessage(problem?.title ?? null) !== null;
  return problem && isSettled ? (
    <Notice tone="error" {...problem} />
  ) : (
    <Notice tone="info" {...hint} />
  );
}

export const FULL_FORM_PROBLEM: NoticeText = {
  title: 'Leave one field empty',
  message: 'Clear the quantity that you want to find, and it is calculated from the others.',
};
