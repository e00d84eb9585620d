import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatWeekdayDate } from '@/lib/dates/format-date';
import type { EstimateForm } from '@/lib/estimate/estimate-form';
import type { EstimateErrors } from '@/lib/estimate/estimate-values';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';
import { TEXT_STYLES, useTheme } from '@/theme';

import { DeadlineSheet } from '../common/deadline-sheet';
import { LongTextSheet } from '../common/long-text-sheet';
import { BaseInput } from '../ui/base-input';
import { FieldMessage } from '../ui/field-message';
import { Group } from '../ui/group';
import { useSheet } from '../ui/use-sheet';
import { ValueRow } from '../ui/value-row';
import { VerticalStack } from '../ui/vertical-stack';

import { ClientSheet } from './client-sheet';

interface JobFieldsProps {
  form: EstimateForm;
  errors: EstimateErrors;
  onChange: (changes: Partial<EstimateForm>) => void;
}

/** The title, client, deadline, scope and terms. */
export function JobFields({ form, errors, onChange }: JobFieldsProps): ReactElement {
  const { colors } = useTheme();
  const { locale } = useServices();
  const today = useAppSelector(selectToday);
  const clientSheet = useSheet();
  const deadlineSheet = useSheet();
  const scopeSheet = useSheet();
  const termsSheet = useSheet();
  const needsClient = form.client.name === '';

  return (
    <>
      <VerticalStack gap={6}>
        <BaseInput
          label="Job title"
          placeholder="Job title"
          autoFocus={form.title === ''}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType={needsClient ? 'next' : 'done'}
          value={form.title}
          onChangeText={(title) => onChange({ title: title.replace(/[\r\n]+/g, ' ') })}
          onSubmitEditing={needsClient ? clientSheet.openSheet : undefined}
          style={[
            styles.title,
            { borderBottomColor: errors.title ? colors.errorText : colors.inputBorder },
          ]}
        />
        <FieldMessage error={errors.title} />
      </VerticalStack>
      <Group>
        <ValueRow
          label="Client"
          value={form.client.name.trim()}
          placeholder="Choose a client"
          error={errors.client}
          onPress={clientSheet.openSheet}
        />
        <ValueRow
          label="Deadline"
          value={form.deadline ? formatWeekdayDate(form.deadline, today, locale) : ''}
          placeholder="Set a deadline"
          onPress={deadlineSheet.openSheet}
        />
        <ValueRow
          label="Scope"
          isLongText
          value={form.scope.trim()}
          placeholder="Describe the work"
          error={errors.scope}
          onPress={scopeSheet.openSheet}
        />
        <ValueRow
          label="Terms"
          isLongText
          value={form.terms.trim()}
          placeholder="Add terms"
          error={errors.terms}
          onPress={termsSheet.openSheet}
        />
      </Group>

      <ClientSheet
        controller={clientSheet}
        client={form.client}
        onChange={(client) => onChange({ client })}
      />
      <DeadlineSheet
        controller={deadlineSheet}
        deadline={form.deadline}
        onSubmit={(deadline) => deadlineSheet.closeSheet(() => onChange({ deadline }))}
      />
      <LongTextSheet
        controller={scopeSheet}
        label="Scope"
        hint="What you will do, as the client should read it on the quote."
        value={form.scope}
        error={errors.scope}
        onChangeText={(scope) => onChange({ scope })}
      />
      <LongTextSheet
        controller={termsSheet}
        label="Terms"
        hint="Printed at the end of this quote."
        value={form.terms}
        error={errors.terms}
        onChangeText={(terms) => onChange({ terms })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingVertical: 10,
    borderBottomWidth: 1,
    fontFamily: TEXT_STYLES.headline.fontFamily,
    fontSize: TEXT_STYLES.headline.fontSize,
  },
});
