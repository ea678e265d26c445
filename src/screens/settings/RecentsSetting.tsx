import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recentsCleared, selectRecentEquations } from '../../store/recentsSlice';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { RADII, TOUCH_TARGET_SIZE } from '../theme';
import { SettingRow } from './SettingRow';

export function RecentsSetting(): ReactElement {
  const dispatch = useAppDispatch();
  const recentCount = useAppSelector(state => selectRecentEquations(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <SettingRow
        title="Recent equations"
        description={recentCount === 0 ? 'None to clear' : `${recentCount} on the Balance tab`}
      >
        <Button
          label="Clear recent equations"
          title="Clear"
          variant="secondary"
          disabled={recentCount === 0}
          onPress={() => setIsConfirming(true)}
          style={styles.clearButton}
        />
      </SettingRow>
      <Dialog
        title="Clear recent equations?"
        isVisible={isConfirming}
        onClose={closeDialog}
        buttons={
          <>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={closeDialog}
              style={styles.dialogButton}
            />
            <Button
              label="Clear"
              variant="destructive"
              onPress={() => {
                dispatch(recentsCleared());
                closeDialog();
              }}
              style={styles.dialogButton}
            />
          </>
        }
      >
        <AppText color="textSecondary">This cannot be undone. Your favorites are kept.</AppText>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.pill },
  dialogButton: { flexGrow: 1 },
});
