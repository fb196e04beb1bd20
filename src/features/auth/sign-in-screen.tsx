import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import type { Schemas } from '@/api/types';
import { BrandMark } from '@/components/brand-mark';
import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { MAX_COMPACT_FONT_SCALE, SecondaryText, Text } from '@/components/ui/text';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { createFormResolver } from '@/domain/form-resolver';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsUnlockable } from '@/store/session';
import { startSignIn } from '@/store/sign-in';
import { spacing } from '@/theme/metrics';

import { CLOSE_REASON_MESSAGES } from './auth-messages';
import { AuthErrorBanner } from './components/auth-error-banner';
import { useAsyncAction } from './hooks/use-async-action';
import { useIsKeyboardVisible } from './hooks/use-is-keyboard-visible';

type LoginRequest = Schemas['LoginRequest'];

const MAX_FIELD_LENGTH = 256;

const loginSchema = object({
  userId: string()
    .trim()
    .required('Enter your user ID.')
    .max(MAX_FIELD_LENGTH, 'That user ID is too long.'),
  password: string()
    .required('Enter your password.')
    .max(MAX_FIELD_LENGTH, 'That password is too long.'),
});

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const isUnlockable = useAppSelector(selectIsUnlockable);
  const closeReason = useAppSelector(({ session }) => session.closeReason);
  const closeMessage = closeReason && !isUnlockable ? CLOSE_REASON_MESSAGES[closeReason] : null;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { isPending, error, runAction } = useAsyncAction();
  const { control, handleSubmit, reset, setFocus } = useForm<LoginRequest>({
    defaultValues: { userId: '', password: '' },
    resolver: createFormResolver(loginSchema),
  });

  const submitForm = handleSubmit((request) =>
    runAction(async () => {
      Keyboard.dismiss();
      await dispatch(startSignIn(request));
      reset({ ...request, password: '' });
      setIsPasswordShown(false);
      router.navigate('/second-factor');
    }),
  );

  function renderField(name: keyof LoginRequest, props: TextFieldProps): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            errorMessage={fieldState.error?.message}
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            {...props}
          />
        )}
      />
    );
  }

  const submitButton = <ActionButton label="Sign in" loading={isPending} onPress={submitForm} />;

  // An open keyboard leaves room for only the fields and the button.
  return (
    <ScreenLayout
      title={isUnlockable ? 'Use your password' : undefined}
      onBack={() => router.dismissTo('/unlock')}
      footer={isKeyboardVisible && submitButton}
    >
      <ScreenScrollView>
        {!isKeyboardVisible && <Introduction />}
        {closeMessage && <Banner tone="primary" message={closeMessage} />}
        {renderField('userId', {
          label: 'User ID',
          autoComplete: 'username',
          enterKeyHint: 'next',
          onSubmitEditing: () => setFocus('password'),
        })}
        {renderField('password', {
          label: 'Password',
          autoComplete: 'current-password',
          enterKeyHint: 'done',
          secureTextEntry: !isPasswordShown,
          onSubmitEditing: () => submitForm(),
          actions: [
            {
              icon: isPasswordShown ? 'eye-off-outline' : 'eye-outline',
              label: isPasswordShown ? 'Hide password' : 'Show password',
              onPress: () => setIsPasswordShown(!isPasswordShown),
            },
          ],
        })}
        <AuthErrorBanner error={error} />
        {!isKeyboardVisible && submitButton}
        <SecondaryText align="center" style={styles.help}>
          Trouble signing in? Contact your branch administrator.
        </SecondaryText>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

function Introduction(): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <>
      <View style={styles.spacer} />
      <BrandMark size={56} />
      <View style={styles.introduction}>
        <Text role="heading" variant="displaySmall" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Repbook
        </Text>
        {/* In large text, this would push a sign-in error off the screen. */}
        {!isSingleColumn && (
          <Text variant="bodyLarge" color="onSurfaceVariant">
            Your clients, accounts and deposits.{'\n'}Sign in with your firm user ID.
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, maxHeight: spacing.xxxl },
  introduction: { paddingBottom: spacing.md },
  help: { marginTop: 'auto' },
});
