import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ObjectStore } from './adapters/ObjectStore';
import type { PaymentGateway } from './adapters/PaymentGateway';
import type { PushGateway } from './adapters/PushGateway';
import type { StorefrontConfig } from './storefront/StorefrontConfig';

export interface Clock {
  getCurrentTime(): Date;
}

/** Everything that a handler depends on. Each entry point constructs its own. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  objectStore: ObjectStore;
  pushGateway: PushGateway;
  paymentGateway: PaymentGateway;
  storefront: StorefrontConfig;
}

export interface UserContext extends ServerContext {
  userId: string;
  isStaff: boolean;
}
