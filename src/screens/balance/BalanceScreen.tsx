import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { selectBalanceResult } from '../../store/equationSelectors';
import { selectDraftText, selectSubmittedText } from '../../store/equationSlice';
import { submitDraft, submitEquation } from '../../store/equationThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../components/Button';
import type { FormScrollHandle } from '../components/FormScrollView';
import { Screen } from '../components/Screen';
import { BalanceError } from './BalanceError';
import { BalanceResult } from './BalanceResult';
import { EquationField, type EquationFieldHandle } from './EquationField';
import { EquationPreview } from './EquationPreview';
import { Examples } from './Examples';
import { HelperKeyboard } from './HelperKeyboard';
import { NotationHelp } from './NotationHelp';
import { RecentEquations } from './RecentEquations';

export function BalanceScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const result = useAppSelector(selectBalanceResult);
  const submittedText = useAppSelector(selectSubmittedText) ?? '';
  const isDraftBlank = useAppSelector(state => selectDraftText(state).trim() === '');
  const fieldRef = useRef<EquationFieldHandle>(null);
  const scrollRef = useRef<FormScrollHandle>(null);
  // Not the field's focus, which a helper key takes for a moment when pressed with a pointer.
  const [isEditing, setIsEditing] = useState(false);

  const stopEditing = useCallback(() => {
    fieldRef.current?.blur();
    setIsEditing(false);
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', stopEditing);
    return () => subscription.remove();
  }, [stopEditing]);

  useEffect(() => {
    scrollRef.current?.scrollToTop();
  }, [submittedText]);

  const startEditing = useCallback(() => setIsEditing(true), []);

  const balanceDraft = useCallback(() => {
    stopEditing();
    dispatch(submitDraft());
  }, [dispatch, stopEditing]);

  const balanceText = useCallback(
    (inputText: string) => {
      stopEditing();
      dispatch(submitEquation(inputText));
    },
    [dispatch, stopEditing],
  );

  const helpButton = useMemo(() => <NotationHelp onOpen={stopEditing} />, [stopEditing]);

  return (
    <Screen
      title="Balance"
      headerActions={helpButton}
      scrollRef={scrollRef}
      footer={
        isEditing && (
          <HelperKeyboard
            onInsert={text => fieldRef.current?.insertText(text)}
            onBalance={balanceDraft}
          />
        )
      }
    >
      <EquationField
        ref={fieldRef}
        isInvalid={result?.ok === false}
        onFocus={startEditing}
        onSubmit={balanceDraft}
      />
      {!result && <EquationPreview />}
      {!isEditing && <Button label="Balance" onPress={balanceDraft} />}
      {result?.ok === false && (
        <BalanceError inputText={submittedText} error={result.error} onSelect={balanceText} />
      )}
      {result?.ok && (
        <BalanceResult inputText={submittedText} result={result} onSelect={balanceText} />
      )}
      {!result?.ok && <RecentEquations onOpen={stopEditing} />}
      {isDraftBlank && <Examples onSelect={balanceText} />}
    </Screen>
  );
}
