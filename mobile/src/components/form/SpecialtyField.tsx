import { PRO_ROLES, type Role } from '@cantera/domain/catalog/enums';
import { matchesName } from '@cantera/domain/common/words';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

interface Props extends FieldProps {
  /** Only a professional role has suggestions. */
  role: Role | null | undefined;
  /** A catalog code, or free text. Blank means none. */
  value: string | null | undefined;
  onChange: (value: string) => void;
}

/** Free text, over the role's suggestions that match it. A tapped suggestion is kept as its code. */
export function SpecialtyField({ role, value, onChange, ...field }: Props): ReactElement {
  const options = useCatalogOptions();
  const text = useCatalog().specialty(value) ?? '';
  const proRole = PRO_ROLES.find((known) => known === role);
  const ofRole = proRole ? options.specialties(proRole) : [];
  const chosen = ofRole.some((option) => option.value === value);
  const suggestions = ofRole.filter(({ label }) => chosen || matchesName(label, text));
  return (
    <Column gap="xs">
      <TextField {...field} value={text} onChange={onChange} />
      <Row wrap style={styles.chips}>
        {suggestions.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? '' : option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
