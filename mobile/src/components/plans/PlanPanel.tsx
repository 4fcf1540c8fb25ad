import { OPEN_OFFER_CAPS } from '@cantera/domain/plans/limits';
import type { ReactElement, ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { useSubscriptionTexts } from '../../i18n/subscription';
import type { PlanOnSale } from '../../services/billing';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

/** A plan's price and benefits, above its button. */
export function PlanPanel({
  plan: { id, price },
  children,
}: {
  plan: PlanOnSale;
  children: ReactNode;
}): ReactElement {
  const t = useSubscriptionTexts();
  const cap = OPEN_OFFER_CAPS[id];
  const benefits =
    useMe().accountType === 'club'
      ? [t('unlimitedProfiles'), cap === null ? t('noOfferCap') : t('offerCap', { cap })]
      : [t('unlimitedOffers')];
  return (
    <Panel
      title={t(id)}
      action={
        <Text variant="strong" ink="accentText">
          {t('perMonth', { price })}
        </Text>
      }
    >
      <Column gap="sm">
        {benefits.map((benefit) => (
          <Row key={benefit}>
            <Icon name="checkmark" ink="success" />
            <Column grow>
              <Text variant="small">{benefit}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      {children}
    </Panel>
  );
}
