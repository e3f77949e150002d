import { productIdSchema, type ProductId } from '@word-finder/contract';
import { fetchProducts, type ProductOrSubscription } from 'react-native-iap';

import type { Product } from '../services/storeClient';

interface StoreListing {
  product: Product;
  /** Identifies the base plan of a Google Play subscription. */
  offerToken?: string;
}

/** Returns `null` for a product that the store lists without a price. */
function convertToListing(storeProduct: ProductOrSubscription): StoreListing | null {
  const id = productIdSchema.parse(storeProduct.id);

  if (storeProduct.platform === 'android' && storeProduct.type === 'subs') {
    // The product's own price can be that of a trial. Only the base plan has a single phase.
    const basePlan = storeProduct.subscriptionOffers.find(
      (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    if (!basePlan?.offerTokenAndroid) {
      return null;
    }
    const { displayPrice, price, offerTokenAndroid } = basePlan;
    return {
      product: { id, displayPrice, price, currency: storeProduct.currency },
      offerToken: offerTokenAndroid,
    };
  }

  const { displayPrice, price, currency } = storeProduct;
  return price ? { product: { id, displayPrice, price, currency } } : null;
}

/** Returns the listings of those `productIds` that are on sale, in the order of `productIds`. */
export async function fetchListings(productIds: readonly ProductId[]): Promise<StoreListing[]> {
  const storeProducts = (await fetchProducts({ skus: [...productIds], type: 'all' })) ?? [];
  return productIds
    .flatMap((productId) => storeProducts.find(({ id }) => id === productId) ?? [])
    .flatMap((storeProduct) => convertToListing(storeProduct) ?? []);
}
