import { AppState, NativeModules, Platform } from 'react-native';

import { createSpeech } from './speech';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.SpeechRecognition = {
    getModelLocales: jest.fn(),
    getPermission: jest.fn(),
    onPartialTranscript: jest.fn(() => ({ remove: jest.fn() })),
    recognizeSpeech: jest.fn(),
    requestModelDownload: jest.fn(),
    requestPermission: jest.fn(),
    stopListening: jest.fn(),
  };
  return reactNative;
});
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

const nativeModule = NativeModules.SpeechRecognition;
const request = { locale: 'en', expectsLetters: true, onPartialTranscript: jest.fn() };

async function startRecognition() {
  nativeModule.recognizeSpeech.mockReturnValue(new Promise(() => {}));
  createSpeech().recognizeSpeech(request);
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getModelLocales.mockResolvedValue({
    installed: ['en-US', 'en-GB'],
    downloadable: [],
  });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('reports the permission when a model is installed', async () => {
    nativeModule.getPermission.mockResolvedValue('denied');

    expect(await createSpeech().getAccess('en')).toBe('denied');
  });

  test('requests no permission for a language without a model', async () => {
    nativeModule.getModelLocales.mockResolvedValue({ installed: [], downloadable: [] });

    expect(await createSpeech().requestAccess('ro')).toBe('unavailable');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('refuses to listen without an installed model', async () => {
    nativeModule.getModelLocales.mockResolvedValue({ installed: [], downloadable: [] });

    await expect(createSpeech().recognizeSpeech(request)).rejects.toThrow(
      'No on-device speech model',
    );
    expect(nativeModule.recognizeSpeech).not.toHaveBeenCalled();
  });

  test("resolves to the transcript of the model for the player's region", async () => {
    nativeModule.recognizeSpeech.mockResolvedValue('queue you');

    expect(await createSpeech().recognizeSpeech(request)).toBe('queue you');
    expect(nativeModule.recognizeSpeech).toHaveBeenCalledWith('en-GB', true);
  });

  test('forwards a partial transcript', async () => {
    await startRecognition();
    const [emitPartialTranscript] = nativeModule.onPartialTranscript.mock.lastCall;

    emitPartialTranscript('queue');

    expect(request.onPartialTranscript).toHaveBeenCalledWith('queue');
  });

  test('unsubscribes from partial transcripts after a failure', async () => {
    nativeModule.recognizeSpeech.mockRejectedValue(new Error('Audio error.'));

    await expect(createSpeech().recognizeSpeech(request)).rejects.toThrow('Audio error.');
    expect(nativeModule.onPartialTranscript.mock.results[0].value.remove).toHaveBeenCalled();
  });

  test('stops listening when the app enters the background', async () => {
    await startRecognition();
    const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;

    notifyAppStateChange('background');

    expect(nativeModule.stopListening).toHaveBeenCalled();
  });

  test('does not open the microphone after an immediate stop', async () => {
    const speech = createSpeech();

    const transcript = speech.recognizeSpeech(request);
    speech.stopListening();

    expect(await transcript).toBe('');
    expect(nativeModule.recognizeSpeech).not.toHaveBeenCalled();
  });
});

describe('with a model that Android can download', () => {
  beforeEach(() => {
    nativeModule.getModelLocales.mockResolvedValue({ installed: [], downloadable: ['nl-NL'] });
  });

  test('reports the access as undetermined', async () => {
    expect(await createSpeech().getAccess('nl')).toBe('undetermined');
  });

  test('starts the download when access is requested', async () => {
    expect(await createSpeech().requestAccess('nl')).toBe('unavailable');
    expect(nativeModule.requestModelDownload).toHaveBeenCalledWith('nl-NL');
  });
});
