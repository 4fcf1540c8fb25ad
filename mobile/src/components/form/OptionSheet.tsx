import { matchesName } from '@cantera/domain/common/words';
import { useState, type ReactElement } from 'react';
import { useCommonTexts } from '../../i18n/common';
import type { Option } from '../../utils/option';
import { NothingHere } from '../ui/NothingHere';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { TextBox } from './TextBox';

const LONGEST_LIST_WITHOUT_SEARCH = 12;

interface Props<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  /** Adds a first row that chooses null. */
  noneLabel?: string;
  onChoose: (value: Value | null) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  noneLabel,
  onChoose,
  onClose,
}: Props<Value>): ReactElement {
  const t = useCommonTexts();
  const [search, setSearch] = useState('');
  const matching = options.filter(({ label, aliases = [] }) =>
    [label, ...aliases].some((name) => matchesName(name, search)),
  );
  const rows =
    noneLabel && !search ? [{ value: null, label: noneLabel, hint: undefined }, ...matching] : matching;
  const searchBox = options.length > LONGEST_LIST_WITHOUT_SEARCH && (
    <TextBox
      icon="search"
      label={t('search')}
      placeholder={t('search')}
      value={search}
      onChange={setSearch}
    />
  );
  return (
    <Sheet flush title={title} onClose={onClose} toolbar={searchBox}>
      {rows.map((option) => (
        <ListRow
          key={option.value}
          title={option.label}
          subtitle={option.hint}
          trailing={option.value === (value ?? null) && <Icon name="checkmark" ink="accentText" />}
          onPress={() => {
            onChoose(option.value);
            onClose();
          }}
        />
      ))}
      {rows.length === 0 && <NothingHere icon="search" title={t('noMatches')} />}
    </Sheet>
  );
}
