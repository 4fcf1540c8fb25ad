import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSearchTexts } from '../../i18n/search';
import { TextField } from '../form/TextField';
import { Column, Row } from '../ui/Layout';
import type { FilterProps } from './filter-props';

export function AgeFields({ filters, onChange, error }: FilterProps & { error?: string }): ReactElement {
  const t = useSearchTexts();
  return (
    <Row gap="md" style={styles.row}>
      {(['ageMin', 'ageMax'] as const).map((field) => (
        <Column grow key={field}>
          <TextField
            label={t(field)}
            placeholder={t('any')}
            inputMode="numeric"
            maxLength={2}
            value={String(filters[field] ?? '')}
            error={field === 'ageMax' ? error : undefined}
            onChange={(text) => onChange({ [field]: Number(text.replace(/\D/g, '')) || null })}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
