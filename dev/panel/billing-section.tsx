import type { ReactElement } from 'react';

import type { FakeBilling } from '@/dev/fakes/fake-billing';
import { ActionButton, PropertySelect, Section } from '@/dev/panel/controls';

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const { entitlement, pendingProductId, setEntitlement } = billing;
  return (
    <Section title="Billing" isInitiallyOpen>
      <p>Entitlement: {entitlement}</p>
      <ActionButton label="Grant Pro" onPress={() => setEntitlement('monthly')} />
      <ActionButton label="Revoke Pro" onPress={() => setEntitlement('none')} />
      {pendingProductId !== null && (
        <ActionButton
          label="Approve pending purchase"
          onPress={() => setEntitlement(pendingProductId)}
        />
      )}
      <PropertySelect
        label="Next purchase"
        fake={billing}
        property="purchaseResult"
        options={['purchased', 'cancelled', 'pending']}
      />
      <PropertySelect
        label="Store connection"
        fake={billing}
        property="connection"
        options={['normal', 'slow', 'unreachable']}
      />
    </Section>
  );
}
