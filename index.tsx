import { registerRootComponent } from 'expo';

import { createNativeServices } from '@/components/native/nativeServices';
import { AppRoot } from '@/components/shell/AppRoot';
import { createFirebase } from '@/lib/api/firebase';
import { readFirebaseOptions } from '@/lib/api/firebaseOptions';
import { createNativePersistence } from '@/lib/api/nativePersistence';
import { createBucketMediaStore } from '@/lib/media/bucketMediaStore';
import { putDeviceFile } from '@/lib/media/putDeviceFile';

const firebase = createFirebase(readFirebaseOptions(), createNativePersistence());
const services = { ...createNativeServices(), firebase, mediaStore: createBucketMediaStore(firebase, putDeviceFile) };

registerRootComponent(() => <AppRoot services={services} />);
