import { zodResolver } from '@hookform/resolvers/zod';
import { AVATAR_IDS, childRequestSchema, isAvatarUnlocked, type ChildRequest } from '@sunbula/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { ApiError } from '@/lib/api';
import { getAvatarName } from '@/lib/constants/avatars';
import { getErrorMessage } from '@/lib/error-message';
import { useTranslation } from '@/lib/hooks/use-translation';
import { NicknameSuggestions } from './NicknameSuggestions';

const GRADES = [1, 2, 3, 4, 5, 6];

interface ChildFormProps {
  defaultValues: Partial<ChildRequest>;
  /** Opens further avatars. */
  masteredSkillCount?: number;
  onSubmit(child: ChildRequest): Promise<unknown>;
}

export function ChildForm({ defaultValues, masteredSkillCount = 0, onSubmit }: ChildFormProps) {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, handleSubmit, setError, setValue, formState } = useForm<ChildRequest>({
    resolver: zodResolver(childRequestSchema),
    defaultValues: { firstName: '', nickname: '', ...defaultValues },
  });
  const { isDirty, isSubmitting } = formState;
  const firstName = useWatch({ control, name: 'firstName' });

  const submitForm = handleSubmit(async (child) => {
    setRequestError(null);
    try {
      await onSubmit(child);
    } catch (error) {
      if (error instanceof ApiError && error.code.startsWith('nickname')) {
        setError('nickname', { type: 'server', message: getErrorMessage(error, t) }, { shouldFocus: true });
      } else setRequestError(error);
    }
  });

  return (
    <>
      <TextField
        testID="child-first-name"
        control={control}
        name="firstName"
        autoComplete="off"
        label={t('children.firstName')}
        hint={t('children.firstNameHint')}
        invalidMessage={t('children.firstNameError')}
      />
      <ChoiceField
        control={control}
        name="grade"
        label={t('common.grade')}
        invalidMessage={t('children.gradeError')}
        columnCount={3}
        choices={GRADES.map((grade) => ({
          value: grade,
          label: t('common.grade', { context: String(grade) }),
          content: <Text variant="title">{t('common.number', { value: grade })}</Text>,
        }))}
      />
      <TextField
        testID="child-nickname"
        control={control}
        name="nickname"
        autoComplete="off"
        label={t('children.nickname')}
        hint={t('children.nicknameHint')}
        invalidMessage={t('children.nicknameError')}
      />
      <NicknameSuggestions
        key={formState.submitCount}
        firstName={firstName}
        onSelect={(nickname) => setValue('nickname', nickname, { shouldValidate: true, shouldDirty: true })}
      />
      <ChoiceField
        control={control}
        name="avatarId"
        label={t('children.avatar')}
        columnCount={4}
        choices={AVATAR_IDS.filter((id) => isAvatarUnlocked(id, masteredSkillCount)).map((avatarId) => ({
          value: avatarId,
          label: t(`children.avatars.${getAvatarName(avatarId)}`),
          content: <Illustration name={getAvatarName(avatarId)} size={52} />,
        }))}
      />
      <FormError error={requestError} />
      <Button
        testID="child-submit"
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-2"
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </>
  );
}
