import { credentialsSchema, MIN_PASSWORD_LENGTH } from '@field-mapping/contract/auth';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Control } from '@/components/shared/Control';
import { Field } from '@/components/shared/Field';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useAccountActions, type Entry } from '@/contexts/AccountContext';
import { useAttempt } from '@/hooks/useAttempt';
import { space, touchTarget } from '@/theme';
import { SecretField } from './SecretField';

const ENTRIES = {
  login: { label: 'Sign in', other: 'signup', autoComplete: 'current-password', hint: undefined },
  signup: {
    label: 'Create account',
    other: 'login',
    autoComplete: 'new-password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  },
} as const;

interface Props {
  /** Fixes the e-mail, for an account that only has to sign in again. */
  account?: string;
  onSignedIn?(): void;
}

export function SignInForm({ account, onSignedIn }: Props) {
  const { signIn } = useAccountActions();
  const { attempt, busy, failure, clearFailure } = useAttempt('Could not sign in on this device. Try again.');
  const [entry, setEntry] = useState<Entry>('login');
  const [email, setEmail] = useState(account ?? '');
  const [password, setPassword] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const passwordInput = useRef<TextInput>(null);

  const { label, other, autoComplete, hint } = ENTRIES[entry];
  const { data: credentials, error } = credentialsSchema.safeParse({ email, password });
  const problemWith = (field: string) =>
    submitted ? error?.issues.find(({ path }) => path[0] === field)?.message : null;

  function submit() {
    setSubmitted(true);
    clearFailure();
    if (credentials) void attempt(() => signIn(entry, credentials).then(onSignedIn));
  }

  function switchEntry() {
    setEntry(other);
    setSubmitted(false);
    clearFailure();
  }

  return (
    <View style={styles.form}>
      <Field
        label="E-mail"
        value={email}
        error={problemWith('email')}
        readOnly={!!account}
        onChangeText={setEmail}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <SecretField
        ref={passwordInput}
        label="Password"
        value={password}
        error={problemWith('password')}
        placeholder={hint}
        onChangeText={setPassword}
        autoComplete={autoComplete}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure && <Notice text={failure} />}
      <Button label={label} disabled={busy} onPress={submit} />
      <Control role="link" aria-label={ENTRIES[other].label} disabled={busy} onPress={switchEntry} style={styles.link}>
        <Text style={styles.underlined}>{ENTRIES[other].label}</Text>
      </Control>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.m },
  link: { minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
