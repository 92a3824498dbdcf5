import type {SpotFeed} from '../server/src/prices/spot';

/** Made-up dollars per ounce, in place of a provider's feed. */
export const standInFeed: SpotFeed = async metal => (metal === 'gold' ? '4299' : '65.5');
