import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import type { PasteDraft, ReviewRow } from '../../components/history/paste-rows';
import { PasteReview } from '../../components/history/PasteReview';
import { PasteText } from '../../components/history/PasteText';
import { Screen } from '../../components/layout/Screen';
import { useKeptDraft, type KeptDraft } from '../../hooks/useKeptDraft';
import { usePasteTexts } from '../../i18n/history-paste';

function PasteSteps({ found, keep }: KeptDraft<PasteDraft>): ReactElement {
  const navigation = useNavigation();
  const [paste, setPaste] = useState<PasteDraft>(found ?? { text: '' });
  useEffect(() => keep(paste.text ? paste : null), [keep, paste]);

  const type = useCallback((text: string) => setPaste({ text }), []);
  const changeRows = useCallback(
    (change: (rows: ReviewRow[]) => ReviewRow[]) =>
      setPaste(({ text, rows = [] }) => ({ text, rows: change(rows) })),
    [],
  );
  if (!paste.rows)
    return <PasteText text={paste.text} onType={type} onRead={(text, rows) => setPaste({ text, rows })} />;
  return (
    <PasteReview
      rows={paste.rows}
      onChange={changeRows}
      onBackToText={() => type(paste.text)}
      onSaved={() => {
        keep(null);
        navigation.goBack();
      }}
    />
  );
}

export default function HistoryPasteScreen(): ReactElement {
  const t = usePasteTexts();
  const draft = useKeptDraft<PasteDraft>('history.paste');
  return draft ? <PasteSteps {...draft} /> : <Screen title={t('pasteTitle')}>{null}</Screen>;
}
