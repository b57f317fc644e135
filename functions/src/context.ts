import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Store } from '@/domain/billing';

import type { ObjectStore } from './adapters/ObjectStore';
import type { PaymentGateway } from './adapters/PaymentGateway';
import type { PurchaseVerifier } from './adapters/PurchaseVerifier';
import type { PushGateway } from './adapters/PushGateway';
import type { StorefrontConfig } from './storefront/StorefrontConfig';

export interface Clock {
  getCurrentTime(): Date;
}

export interface BillingAdapters {
  /** A store without a verifier sells nothing. */
  verifiers: Partial<Record<Store, PurchaseVerifier>>;
  /** The only accounts for which a sandbox or test purchase counts. */
  testerUserIds: string[];
}

/** Everything that a handler depends on. Each entry point constructs its own. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  objectStore: ObjectStore;
  pushGateway: PushGateway;
  paymentGateway: PaymentGateway;
  billing: BillingAdapters;
  storefront: StorefrontConfig;
}

export interface UserContext extends ServerContext {
  userId: string;
  isStaff: boolean;
}
