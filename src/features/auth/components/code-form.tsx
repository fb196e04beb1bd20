import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { ActionButton, LinkButton } from '@/components/ui/buttons';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { CompactTextProvider, Text } from '@/components/ui/text';
import { CODE_LENGTH, formatCountdown } from '@/domain/verification-code';
import { useAppDispatch } from '@/store/hooks';
import type { PendingChallenge } from '@/store/session';
import { resendCode } from '@/store/sign-in';
import { spacing } from '@/theme/metrics';

import { useAsyncAction } from '../hooks/use-async-action';
import { useCountdown } from '../hooks/use-countdown';
import { AuthErrorBanner } from './auth-error-banner';
import { CodeInput } from './code-input';

interface CodeFormProps {
  challenge: PendingChallenge;
  onSubmit: (code: string) => Promise<void>;
}

/** Asks for the code of a sign-in or step-up challenge. The sixth digit submits it. */
export function CodeForm({ challenge, onSubmit }: CodeFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { isPending, error, runAction } = useAsyncAction();
  const [code, setCode] = useState('');
  const [isCodeResent, setIsCodeResent] = useState(false);
  const isSms = challenge.method === 'sms';
  const needsRestart = hasErrorCode(error, 'challenge_expired', 'resend_limit_reached');

  function submitCode(submittedCode: string): void {
    setIsCodeResent(false);
    void runAction(() =>
      onSubmit(submittedCode).catch((failure: unknown) => {
        // After any other failure, the same code may still be accepted.
        if (hasErrorCode(failure, 'invalid_code')) setCode('');
        throw failure;
      }),
    );
  }

  function changeCode(newCode: string): void {
    if (isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  async function requestNewCode(): Promise<void> {
    await dispatch(resendCode());
    setCode('');
    setIsCodeResent(true);
  }

  return (
    <ScreenLayout title="Verify it’s you">
      <ScreenScrollView contentContainerStyle={styles.content}>
        {/* The keyboard opens with the screen, and the input must stay above it. */}
        <CompactTextProvider>
          <View style={styles.introduction}>
            <Text role="heading" variant="headlineSmall">
              Enter your 6-digit code
            </Text>
            <Text variant="bodyLarge" color="onSurfaceVariant">
              {isSms
                ? `We sent a text to the number ending in ${challenge.phoneLast4}.`
                : 'Open your authenticator app to find it.'}
            </Text>
          </View>
        </CompactTextProvider>
        <CodeInput
          code={code}
          isInvalid={code === '' && hasErrorCode(error, 'invalid_code')}
          onChangeCode={changeCode}
        />
        {isCodeResent && !error && <Banner tone="success" message="We sent a new code." />}
        <AuthErrorBanner
          error={error}
          action={needsRestart ? { label: 'Start again', onPress: router.back } : undefined}
        />
        <View style={styles.buttons}>
          <ActionButton
            label="Verify"
            loading={isPending && code.length === CODE_LENGTH}
            disabled={code.length < CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
          {isSms && (
            <ResendButton
              key={challenge.resendAvailableAt}
              availableAt={challenge.resendAvailableAt}
              onPress={() => runAction(requestNewCode)}
            />
          )}
        </View>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

function ResendButton(props: { availableAt: number; onPress: () => void }): ReactElement {
  const remainingSeconds = useCountdown(props.availableAt);
  if (remainingSeconds === 0) return <LinkButton label="Send a new code" onPress={props.onPress} />;
  return (
    <Text color="onSurfaceVariant" align="center" style={styles.countdown}>
      Send a new code in {formatCountdown(remainingSeconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  introduction: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  buttons: { gap: spacing.xs, paddingTop: spacing.xs },
  countdown: { paddingVertical: 14, fontVariant: ['tabular-nums'] },
});
