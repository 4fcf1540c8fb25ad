import { PRO_ROLES, type Role } from '@cantera/domain/catalog/enums';
import { matchesName } from '@cantera/domain/common/words';
import { useState, type ReactElement } from 'react';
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
  // What is typed can spell a code on its way to something else, and must not turn into that code's name.
  const [typed, setTyped] = useState<string>();
  const name = useCatalog().specialty(value) ?? '';
  const text = typed !== undefined && typed === value ? typed : name;
  const change = (next: string, isTyped: boolean): void => {
    setTyped(isTyped ? next : undefined);
    onChange(next);
  };
  const proRole = PRO_ROLES.find((known) => known === role);
  const ofRole = proRole ? options.specialties(proRole) : [];
  const chosen = ofRole.some((option) => option.value === value);
  const suggestions = ofRole.filter(({ label }) => chosen || matchesName(label, text));
  return (
    <Column gap="xs">
      <TextField {...field} value={text} onChange={(next) => change(next, true)} />
      <Row wrap style={styles.chips}>
        {suggestions.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={option.value === value}
            onPress={() => change(option.value === value ? '' : option.value, false)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
