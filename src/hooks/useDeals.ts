import {
  deleteDeal,
  findDeal,
  listDeals,
  saveDeal,
  saveLboOverrides,
} from '@/database/repositories/dealRepository';
import { type Deal, type DealValues } from '@/domain/deals/deal';

import { type Mutation, useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery, useDatabaseSnapshot } from './useDatabaseQuery';

export function useDeals(): Deal[] | undefined {
  return useDatabaseQuery(['deals'], ['deals'], listDeals);
}

export function useDeal(id: string): Deal | null | undefined {
  return useDatabaseQuery(['deal', id], ['deals'], (context) => findDeal(context, id));
}

export function useDealSnapshot(id: string): Deal | null | undefined {
  return useDatabaseSnapshot((context) => findDeal(context, id));
}

export function useSaveDeal(): Mutation<DealValues & { id?: string }, string> {
  return useDatabaseMutation(['deals'], saveDeal);
}

export function useSaveLboOverrides(): Mutation<Pick<Deal, 'id' | 'lboOverrides'>> {
  return useDatabaseMutation(['deals'], saveLboOverrides);
}

export function useDeleteDeal(): Mutation<string> {
  return useDatabaseMutation(['deals'], deleteDeal);
}
