export { View as VideoView } from 'react-native';

const player = { status: 'readyToPlay', play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };

export const useVideoPlayer = jest.fn((_uri: string) => player);
