import { addIntentReset } from '../../plugins/withoutIntentReplay';
import { introspectConfig } from './introspectConfig';

const TIMETABLE_MIME_TYPES = [
  'text/calendar',
  'application/ics',
  'application/json',
  'text/csv',
  'text/comma-separated-values',
  'text/html',
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.oasis.opendocument.spreadsheet',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

const { android, ios } = introspectConfig()._internal.modResults;
const [mainActivity] = android.manifest.manifest.application[0].activity;

function listIntentData(actionName) {
  return mainActivity['intent-filter']
    .filter(({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`)
    .flatMap(({ data }) => data.map((element) => element.$));
}

describe('the Android manifest', () => {
  it.each([...TIMETABLE_MIME_TYPES, 'text/plain'])('opens a content URI of type %s', (mimeType) => {
    expect(listIntentData('VIEW')).toContainEqual({
      'android:scheme': 'content',
      'android:mimeType': mimeType,
    });
  });

  it.each(TIMETABLE_MIME_TYPES)('receives a shared file of type %s', (mimeType) => {
    expect(listIntentData('SEND')).toContainEqual({ 'android:mimeType': mimeType });
  });

  it('receives no text/plain share, whose file expo-sharing would drop', () => {
    expect(listIntentData('SEND')).not.toContainEqual({ 'android:mimeType': 'text/plain' });
  });

  it('delivers a file to the running activity', () => {
    expect(mainActivity.$['android:launchMode']).toBe('singleTask');
  });
});

describe('MainActivity', () => {
  const source = `  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }`;

  it('drops a replayed intent before the libraries read it', () => {
    expect(addIntentReset(source)).toMatch(/intent = .*super\.onCreate/s);
  });

  it('is unchanged by a second prebuild', () => {
    expect(addIntentReset(addIntentReset(source))).toBe(addIntentReset(source));
  });
});

describe('Info.plist', () => {
  it.each([
    'com.apple.ical.ics',
    'public.json',
    'public.comma-separated-values-text',
    'public.plain-text',
    'public.html',
    'com.adobe.pdf',
    'org.openxmlformats.spreadsheetml.sheet',
    'com.microsoft.excel.xls',
    'org.oasis-open.opendocument.spreadsheet',
  ])('opens documents of type %s', (typeIdentifier) => {
    expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(typeIdentifier);
  });

  it('has each document copied into the app', () => {
    expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});
