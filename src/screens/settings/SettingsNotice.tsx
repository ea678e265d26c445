import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadRetried, selectLoadStatus } from '../../store/storageSlice';
import { Notice } from '../components/Notice';
import { NoticeButton } from '../components/NoticeButton';

/** Says why the settings shown are the defaults and not the stored ones. */
export function SettingsNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectLoadStatus(state, 'settings'));

  if (status === 'read_failed') {
    return (
      <Notice
        tone="error"
        title="Settings could not be loaded"
        message="The defaults apply until they load."
      >
        <NoticeButton
          label="Retry"
          icon="refresh"
          onPress={() => dispatch(loadRetried('settings'))}
        />
      </Notice>
    );
  }
  if (status === 'newer_format') {
    return (
      <Notice
        tone="warning"
        title="Update Molwright to use your settings"
        message="They were saved by a newer version. Until you update, changes cannot be saved."
      />
    );
  }
  return null;
}
