import type { ReactElement } from 'react';

import { PanelChoice, type PanelProps, PanelSection } from './controls';
import { OWNERSHIPS, PURCHASE_OUTCOMES, STORE_CONNECTIONS } from '../fakes/FakePaymentProvider';

export function PremiumPanel({ services: { paymentProvider } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Store">
      <PanelChoice
        label="Connection"
        options={STORE_CONNECTIONS}
        getValue={() => paymentProvider.connection}
        onChange={(connection) => Object.assign(paymentProvider, { connection })}
      />
      <PanelChoice
        label="Next purchase"
        options={PURCHASE_OUTCOMES}
        getValue={() => paymentProvider.purchaseOutcome}
        onChange={(purchaseOutcome) => Object.assign(paymentProvider, { purchaseOutcome })}
      />
      <PanelChoice
        label="Purchase known to"
        options={OWNERSHIPS}
        getValue={() => paymentProvider.getOwnership()}
        onChange={(ownership) => paymentProvider.setOwnership(ownership)}
      />
      <button onClick={() => void paymentProvider.completePurchase()}>Complete a pending purchase</button>
    </PanelSection>
  );
}
