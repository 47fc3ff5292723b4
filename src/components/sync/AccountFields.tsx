import { useState, type ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormField } from '@/components/ui/FormField';
import { TouchableRow } from '@/components/ui/Touchable';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing(): void;
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values> & { returnKeyType: 'next' | 'send' },
): ReactNode {
  return (
    <FormField
      {...props}
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      submitBehavior="submit"
    />
  );
}

interface LinkProps {
  label: string;
  onPress(): void;
}

/** A small action beneath a field. */
export function FieldLink({ label, onPress }: LinkProps): ReactNode {
  return (
    <TouchableRow accessibilityLabel={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="caption" weight="semibold" color="primary">
        {label}
      </AppText>
    </TouchableRow>
  );
}

interface PasswordProps<Values extends FieldValues> extends FieldProps<Values> {
  label?: string;
  /** Lets a password manager suggest one, and shows the length rule. */
  isNew?: boolean;
  /** A `FieldLink` beside "Show password". */
  children?: ReactNode;
}

export function PasswordField<Values extends FieldValues>(props: PasswordProps<Values>): ReactNode {
  const { label = 'Password', isNew = false, children, ...fieldProps } = props;
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View>
      <FormField
        {...fieldProps}
        label={label}
        placeholder={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
      />
      <View style={styles.links}>
        <FieldLink
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
