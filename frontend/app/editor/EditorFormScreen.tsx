import { useCallback, useRef, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { EditorFields } from '../../components/editor/EditorFields';
import { SaveQuestionSheet } from '../../components/editor/SaveQuestionSheet';
import { useEditorForm } from '../../components/editor/useEditorForm';
import { ReadOnlyBanner } from '../../components/premium/ReadOnlyBanner';
import { CommercialSection } from '../../components/reminders/CommercialSection';
import { ReminderHeading } from '../../components/reminders/ReminderHeading';
import { ScheduleSection } from '../../components/reminders/ScheduleSection';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { EditorValues } from '../../domain/editor/editorValues';
import { VALIDATED_FIELDS } from '../../domain/editor/validateEditorValues';
import { isPremiumReminderType } from '../../domain/premium/access';
import type { Reminder, ReminderDraft } from '../../domain/records/reminder';
import { toDraft } from '../../domain/reminders/reminderDrafts';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import type { RootScreenProps } from '../navigation/routes';
import { useSaveReminder } from './useSaveReminder';

interface Props extends RootScreenProps<'Editor'> {
  /** The reminder to edit. Without it, the form creates one. */
  reminder?: Reminder;
}

export function EditorFormScreen({ reminder, ...screenProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit, requirePremium } = usePremiumAccess();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const purchaseOffsetRef = useRef(0);
  const storePurchaseOffset = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    purchaseOffsetRef.current = nativeEvent.layout.y;
  }, []);
  const prefilledFields = screenProps.route.params?.draft ?? {};
  const form = useEditorForm(reminder ? toDraft(reminder) : prefilledFields);
  // A prefilled title comes from a typed phrase or a scanned document, which leaving would also lose.
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty || Boolean(prefilledFields.title));
  const { saveDraft, question, finishSaving, openExpenseForm } = useSaveReminder(screenProps, allowLeaving);
  const closeEditor = (): void => screenProps.navigation.goBack();

  function submitDraft(draft: ReminderDraft): void {
    Keyboard.dismiss();
    if (isPremiumReminderType(draft.type)) requirePremium(() => saveDraft(draft));
    else saveDraft(draft);
  }

  function revealFirstError(errors: FieldErrors<EditorValues>): void {
    const field = VALIDATED_FIELDS.find((name) => errors[name]);
    if (field === 'schedule') scrollRef.current?.scrollTo({ y: 0 });
    else if (field === 'warrantyEnd') scrollRef.current?.scrollTo({ y: purchaseOffsetRef.current });
    else if (field === 'checklist') scrollRef.current?.scrollToEnd();
    else if (field) form.setFocus(field);
  }

  // The form stays mounted above this branch, so that changes survive a subscription that lapses during an edit.
  if (reminder && isPremiumReminderType(reminder.type) && !canEdit) {
    return (
      <StackScreen title={t('editor.readOnlyTitle')} onClose={closeEditor}>
        <ReadOnlyBanner />
        <ReminderHeading reminder={reminder} />
        <ScheduleSection reminder={reminder} />
        <CommercialSection reminder={reminder} />
        {discardSheet}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      testID="editor"
      title={t(reminder ? 'editor.editTitle' : 'editor.newTitle')}
      scrollRef={scrollRef}
      onClose={closeEditor}
      footer={
        <Button
          label={t('common.actions.save')}
          onPress={() => void form.handleSubmit(submitDraft, revealFirstError)()}
        />
      }
    >
      <FormProvider {...form}>
        <EditorFields
          reminder={reminder}
          focusesTitle={!reminder && !prefilledFields.title}
          onPurchaseLayout={storePurchaseOffset}
        />
      </FormProvider>
      <SaveQuestionSheet question={question} onFinish={finishSaving} onOpenExpenseForm={openExpenseForm} />
      {discardSheet}
    </StackScreen>
  );
}
