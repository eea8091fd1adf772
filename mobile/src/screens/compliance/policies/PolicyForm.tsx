import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import {
  OUTDATED_VERSION_CODE,
  policyBodySchema,
  type Policy,
  type PolicyBody,
  type PolicyDetail,
} from '@hearthline/contracts/compliance/policy-schemas';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { FormFooter } from '../../../components/form/FormFooter';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { useDiscardPrompt } from '../../../components/form/use-discard-prompt';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { RoundButton } from '../../../components/shared/RoundButton';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { Gutter } from '../../../design-system/layout';
import { spacing } from '../../../design-system/tokens';
import { useApiMutation } from '../../../hooks/api';
import { ApiError } from '../../../services/api-client';
import { RichTextEditor } from './RichTextEditor';
import { VersionConflictNotice } from './VersionConflictNotice';

/** An unsaved edit, with the version that it started from. */
export interface PolicyDraft extends PolicyBody {
  baseVersion: number;
}

const formSchema = policyBodySchema.extend({ baseVersion: z.number() });

interface PolicyFormProps {
  /** The current version, kept up to date. Undefined for a new policy. */
  policy: PolicyDetail | undefined;
  draft: PolicyDraft | undefined;
  saveDraft(draft: PolicyDraft): void;
  clearDraft(): void;
}

export function PolicyForm({ policy, draft, saveDraft, clearDraft }: PolicyFormProps): ReactNode {
  const colorScheme = useColorScheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [isTextFocused, setIsTextFocused] = useState(false);
  const [initialValues] = useState(
    draft ?? {
      title: policy?.title ?? '',
      html: policy?.html ?? '',
      baseVersion: policy?.currentVersion ?? 0,
    },
  );
  const form = useAppForm(formSchema, initialValues);
  const { subscribe, formState } = form;
  // The keyboard leaves little room, so the text takes the title's while it is being typed.
  const isTypingText = isTextFocused && keyboardHeight > 0;

  useEffect(
    () =>
      subscribe({
        name: ['title', 'html'],
        formState: { values: true },
        callback: ({ values }) => saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  const mutationOptions = {
    successMessage: ({ currentVersion }: Policy) => `Saved as version ${currentVersion}`,
    onError: form.showServerError,
    onSuccess({ id }: Policy): void {
      clearDraft();
      router.dismissTo(`/policies/${id}`);
    },
  };
  const create = useApiMutation(policyRoutes.createPolicy, mutationOptions);
  const save = useApiMutation(policyRoutes.savePolicy, mutationOptions);
  const isPending = create.isPending || save.isPending;
  const isOutdated = save.error instanceof ApiError && save.error.code === OUTDATED_VERSION_CODE;

  useDiscardPrompt(formState.isDirty || draft !== undefined, { isPending, onDiscard: clearDraft });

  const submitForm = form.handleSubmit((body) =>
    policy ? save.submit({ params: { id: policy.id }, body }) : create.submit({ body }),
  );

  function saveAfterVersion(version: number): void {
    form.setValue('baseVersion', version);
    void submitForm();
  }

  return (
    <ScreenLayout
      title={policy ? 'Edit Policy' : 'New Policy'}
      subtitle={
        draft ? 'Unsaved edit restored' : `Saves as version ${(policy?.currentVersion ?? 0) + 1}`
      }
      permission="policies.draft"
      headerActions={
        isTypingText && (
          <RoundButton
            icon="keyboard-close"
            label="Hide keyboard"
            onPress={() => void KeyboardController.dismiss()}
          />
        )
      }
      actionBar={<FormFooter isPending={isPending} onSubmit={submitForm} />}
    >
      <Gutter
        grow
        gap="md"
        style={{ paddingBottom: Math.max(0, keyboardHeight - insets.bottom) + spacing.md }}
      >
        {policy && isOutdated && (
          <VersionConflictNotice policyId={policy.id} onSaveAfter={saveAfterVersion} />
        )}
        {formState.errors.html?.message && <NoticeBanner message={formState.errors.html.message} />}
        <View style={isTypingText && !formState.errors.title && { display: 'none' }}>
          <TextField
            control={form.control}
            name="title"
            label="Title"
            placeholder="Such as Infection Control"
            autoCapitalize="words"
            returnKeyType="done"
          />
        </View>
        <RichTextEditor
          // The editor's page reads its colors once, so a change of theme mounts it again.
          surfaceKey={colorScheme}
          label="Policy text"
          placeholder="Write or paste the policy"
          initialHtml={form.getValues('html')}
          onFocusChange={setIsTextFocused}
          onChange={(html) =>
            form.setValue('html', html, {
              shouldDirty: true,
              shouldValidate: formState.isSubmitted,
            })
          }
        />
      </Gutter>
    </ScreenLayout>
  );
}
