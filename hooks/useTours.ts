import { retryTourContract, saveTourContract } from '@/domain/studio/contracts';
import { buildSavedTour, getTourId, type TourContent, type VrTour } from '@/domain/studio/vrTour';

import { useAccount } from './useAccount';
import { useRecord, useRecords, type Resource } from './useRecords';
import { useScope } from './useScope';

export function useTours(): Resource<VrTour[]> {
  const tours = useRecords('vrTours', useScope());
  return { ...tours, data: [...tours.data].sort((left, right) => right.updatedAt - left.updatedAt) };
}

export function useListingTour(listingId: string | undefined): Resource<VrTour | undefined> {
  return useRecord('vrTours', listingId && getTourId(listingId));
}

interface TourActions {
  saveTour: (listingId: string, content: TourContent, previousTour: VrTour | undefined) => Promise<void>;
  retryTour: (tour: VrTour) => Promise<void>;
  deleteTour: (tour: VrTour) => Promise<void>;
}

export function useTourActions(): TourActions {
  const { writer } = useAccount();
  return {
    saveTour: (listingId, content, previousTour) =>
      writer.queueCall(
        saveTourContract,
        { listingId, ...content },
        {
          collection: 'vrTours',
          recordId: getTourId(listingId),
          operation: previousTour ? 'update' : 'create',
          changes: buildSavedTour(listingId, content, previousTour),
        },
      ),
    retryTour: ({ id }) =>
      writer.queueCall(
        retryTourContract,
        { tourId: id },
        { collection: 'vrTours', recordId: id, operation: 'update', changes: { status: 'processing', failure: null } },
      ),
    deleteTour: (tour) => writer.deleteRecord('vrTours', tour),
  };
}
