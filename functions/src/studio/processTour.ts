import isEqual from 'fast-deep-equal';
import * as logger from 'firebase-functions/logger';
import { imageSize } from 'image-size';

import { findPanoramaError } from '@/domain/studio/panorama';
import { listTourFileUrls, type TourFailure, type VrTour } from '@/domain/studio/vrTour';

import type { RecordChange } from '../core/builders';
import { addTimestamp, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { scheduleMediaChecks } from '../media/unusedMedia';
import { syncToPortal } from '../portal/portalSync';
import { tourPortalTarget } from './portalTargets';
import { updateTourLink } from './tours';

/** Covers the metadata segments that can precede the frame header of a JPEG. */
const IMAGE_HEADER_BYTES = 512 * 1024;

function findHeaderError(header: Uint8Array | null): TourFailure['reason'] | null {
  if (!header) return 'fileMissing';
  try {
    const image = imageSize(header);
    return image.type === 'jpg' ? findPanoramaError(image) : 'fileUnreadable';
  } catch {
    return 'fileUnreadable';
  }
}

/** Returns the failure of the first room whose stored file is not a panorama of the tour's owner. */
async function findTourFailure({ mediaBucket }: Dependencies, tour: VrTour): Promise<TourFailure | null> {
  const failures = await Promise.all(
    tour.rooms.map(async ({ id: roomId, panoramaUrl }): Promise<TourFailure | null> => {
      try {
        const reason = findHeaderError(await mediaBucket.readObject(tour.agentId, panoramaUrl, IMAGE_HEADER_BYTES));
        return reason && { roomId, reason };
      } catch (error) {
        logger.warn(`Reading room (${roomId}) of tour (${tour.id}) failed: ${String(error)}`);
        return { roomId, reason: 'storageUnavailable' };
      }
    }),
  );
  return failures.find((failure) => failure !== null) ?? null;
}

async function checkTour(dependencies: Dependencies, tour: VrTour): Promise<void> {
  const { db } = dependencies;
  const failure = await findTourFailure(dependencies, tour);
  const status = failure ? 'failed' : 'ready';
  await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const currentTour = await readRecord(context, 'vrTours', tour.id);
    // A save during the check fires the trigger again, and that run decides.
    if (currentTour?.status !== 'processing' || !isEqual(currentTour.rooms, tour.rooms)) return;
    const listing = await readRecord(context, 'listings', tour.listingId);
    transaction.update(db.doc(`vrTours/${tour.id}`), addTimestamp({ status, failure }));
    if (listing) updateTourLink(context, listing, status);
  });
}

async function releaseDeletedTour({ db, mediaBucket }: Dependencies, deletedTour: VrTour): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const recreatedTour = await readRecord(context, 'vrTours', deletedTour.id);
    const listing = await readRecord(context, 'listings', deletedTour.listingId);
    if (listing) updateTourLink(context, listing, recreatedTour?.status);
  });
  await Promise.all(listTourFileUrls(deletedTour).map((url) => mediaBucket.removeObject(deletedTour.agentId, url)));
}

/** Leaves the removal to `removeUnusedMedia`, because an unsent draft on another phone may still use the files. */
function releaseReplacedFiles(dependencies: Dependencies, previousTour: VrTour, tour: VrTour): Promise<void> {
  const currentUrls = listTourFileUrls(tour);
  const replacedUrls = listTourFileUrls(previousTour).filter((url) => !currentUrls.includes(url));
  return scheduleMediaChecks(dependencies, tour.agentId, replacedUrls, tour.updatedAt);
}

/** Checks a tour that is processing, releases the files that the write dropped, and updates the portal. */
export async function processTour(
  dependencies: Dependencies,
  { ref, before }: Pick<RecordChange<VrTour>, 'ref' | 'before'>,
): Promise<void> {
  const tour = await readRecord(dependencies, 'vrTours', ref.id);
  if (tour?.status === 'processing') await checkTour(dependencies, tour);

  if (before && !before.isDeleted) {
    await (tour ? releaseReplacedFiles(dependencies, before, tour) : releaseDeletedTour(dependencies, before));
  }
  await syncToPortal(dependencies, tourPortalTarget, ref);
}
