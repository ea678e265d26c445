import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Favorite } from '../../store/favorite';
import {
  findLabelError,
  getLabelLength,
  MAX_LABEL_LENGTH,
  normalizeLabel,
  type LabelError,
} from '../../store/favoriteLabel';
import { renameFavorite } from '../../store/favoriteThunks';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { TextField } from '../components/TextField';
import { SPACING } from '../theme';

const ERROR_MESSAGES: Record<LabelError, string> = {
  empty: 'Enter a label.',
  too_long: `Use ${MAX_LABEL_LENGTH} characters or fewer.`,
};

interface RenameDialogProps {
  favorite: Favorite;
  onHidden: () => void;
}

export function RenameDialog({ favorite, onHidden }: RenameDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const [isVisible, setIsVisible] = useState(true);
  const [text, setText] = useState(favorite.label);
  const [attempt, setAttempt] = useState<'save' | 'dismiss' | null>(null);
  const label = normalizeLabel(text);
  const error = findLabelError(label);
  // An empty field is a normal step in retyping a label, so it is an error only on saving.
  const visibleError = error === 'too_long' || attempt === 'save' ? error : null;

  function saveLabel(): void {
    if (error) {
      setAttempt('save');
      return;
    }
    dispatch(renameFavorite(favorite.id, label));
    setIsVisible(false);
  }

  /** A stray tap on the backdrop, or Android's back button, must not discard typed text. */
  function requestDismissal(): void {
    if (label === favorite.label || label === '') {
      setIsVisible(false);
    } else {
      setAttempt('dismiss');
    }
  }

  return (
    <Dialog
      title="Rename favorite"
      isVisible={isVisible}
      onClose={requestDismissal}
      onShown={() => inputRef.current?.focus()}
      onHidden={onHidden}
      buttons={
        <>
          <Button
            label={attempt === 'dismiss' ? 'Discard' : 'Cancel'}
            variant="secondary"
            onPress={() => setIsVisible(false)}
            style={styles.button}
          />
          <Button label="Save" onPress={saveLabel} style={styles.button} />
        </>
      }
    >
      <View style={styles.captions}>
        <AppText variant="label" color="textSecondary">
          Label
        </AppText>
        <AppText
          variant="caption"
          color={error === 'too_long' ? 'error' : 'textSecondary'}
          isTabular
        >
          {getLabelLength(label)}/{MAX_LABEL_LENGTH}
        </AppText>
      </View>
      <TextField
        ref={inputRef}
        label="Label"
        variant="inset"
        value={text}
        onChangeText={changedText => {
          setText(changedText);
          setAttempt(null);
        }}
        onSubmitEditing={saveLabel}
        errorMessage={visibleError && ERROR_MESSAGES[visibleError]}
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        submitBehavior="submit"
      />
      {attempt === 'dismiss' && <Notice tone="warning" title="Save the new label?" />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  captions: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -SPACING.sm },
});
