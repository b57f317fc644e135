import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createBillingRepository } from './billingRepository';
import { createActionDispatcher } from './createActionDispatcher';
import { createAuthService } from './createAuthService';
import type { FirebaseClient } from './createFirebaseClient';
import { createDiscountsRepository } from './discountsRepository';
import { createInquiriesRepository } from './inquiriesRepository';
import { createLibraryRepository } from './libraryRepository';
import { createNotificationsRepository } from './notificationsRepository';
import { createOrdersRepository } from './ordersRepository';
import { createPagesRepository } from './pagesRepository';
import { createPostsRepository } from './postsRepository';
import { createProductsRepository } from './productsRepository';
import { createPromotionsRepository } from './promotionsRepository';
import { createReportsRepository } from './reportsRepository';
import { createSettlementsRepository } from './settlementsRepository';
import { createSlotsRepository } from './slotsRepository';
import { createUsersRepository } from './usersRepository';

/** The app's whole view of Firebase. Every failure that leaves it is an `ActionError`. */
export function createBackend({ auth, firestore, functions }: FirebaseClient) {
  return {
    authService: createAuthService(auth),
    dispatchAction: createActionDispatcher(functions, auth),
    discountsRepository: createDiscountsRepository(firestore),
    libraryRepository: createLibraryRepository(firestore),
    notificationsRepository: createNotificationsRepository(firestore),
    ordersRepository: createOrdersRepository(firestore),
    pagesRepository: createPagesRepository(firestore),
    postsRepository: createPostsRepository(firestore),
    productsRepository: createProductsRepository(firestore),
    promotionsRepository: createPromotionsRepository(firestore),
    slotsRepository: createSlotsRepository(firestore),
    settlementsRepository: createSettlementsRepository(firestore),
    billingRepository: createBillingRepository(firestore),
    inquiriesRepository: createInquiriesRepository(firestore),
    reportsRepository: createReportsRepository(firestore),
    usersRepository: createUsersRepository(firestore),

    /** On React Native, Firestore cannot see the connection, and would reconnect up to a minute late. */
    reportConnectivity: (isOnline: boolean) =>
      isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
  };
}

export type Backend = ReturnType<typeof createBackend>;
