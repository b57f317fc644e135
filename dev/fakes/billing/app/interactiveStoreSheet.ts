import { createStore } from 'zustand/vanilla';

import type { PurchaseDecision, StoreSheet } from './StoreSheet';
import type { SubscriptionEvent } from '../server/protocol';

interface StorePrompt {
  message: string;
  choices: { label: string; onPress: () => void }[];
  onClose: () => void;
}

const PURCHASE_CHOICES: [PurchaseDecision, string][] = [
  ['succeed', 'Succeed'],
  ['fail', 'Fail'],
  ['stall', 'Stall, then succeed'],
  ['defer', 'Await approval, then succeed'],
  ['interrupt', 'Charge and never answer'],
];

const SUBSCRIPTION_CHOICES: [SubscriptionEvent, string][] = [
  ['renew', 'Renew now'],
  ['cancel', 'Turn off renewal'],
  ['resume', 'Turn on renewal'],
  ['lapse', 'Lapse now'],
  ['revoke', 'Refund and revoke'],
];

/** The question that `FakeStoreModal` shows. */
export const storePromptState = createStore<{ prompt: StorePrompt | null }>(() => ({
  prompt: null,
}));

function askChoice<Value>(message: string, choices: [Value, string][], valueOnClose: Value) {
  return new Promise<Value>((resolve) => {
    function answerPrompt(value: Value) {
      storePromptState.setState({ prompt: null });
      resolve(value);
    }

    storePromptState.setState({
      prompt: {
        message,
        choices: choices.map(([value, label]) => ({ label, onPress: () => answerPrompt(value) })),
        onClose: () => answerPrompt(valueOnClose),
      },
    });
  });
}

export const interactiveStoreSheet: StoreSheet = {
  askPurchaseDecision: ({ productId, displayPrice }) =>
    askChoice(`${productId} for ${displayPrice}. Nothing is charged.`, PURCHASE_CHOICES, 'cancel'),
  askSubscriptionEvent: () =>
    askChoice<SubscriptionEvent | null>('Change the subscription.', SUBSCRIPTION_CHOICES, null),
};
