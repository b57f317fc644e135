import { getPromotionResults } from './getPromotionResults';
import { startPromotion } from './startPromotion';
import { stopPromotion } from './stopPromotions';

export const promotionHandlers = { getPromotionResults, startPromotion, stopPromotion };
