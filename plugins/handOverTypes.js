// The file types that other apps can hand over. iOS matches `uti`, and Android `mimeTypes`.

const ODS_TYPE = {
  uti: 'org.oasis-open.opendocument.spreadsheet',
  mimeTypes: ['application/vnd.oasis.opendocument.spreadsheet'],
};

const FILE_TYPES = [
  { uti: 'com.adobe.pdf', mimeTypes: ['application/pdf'] },
  {
    uti: 'org.openxmlformats.spreadsheetml.sheet',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  },
  { uti: 'com.microsoft.excel.xls', mimeTypes: ['application/vnd.ms-excel'] },
  ODS_TYPE,
  {
    uti: 'com.apple.ical.ics',
    mimeTypes: ['text/calendar', 'text/x-vcalendar', 'application/ics'],
  },
  {
    uti: 'public.comma-separated-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values', 'application/csv'],
  },
  { uti: 'public.tab-separated-values-text', mimeTypes: ['text/tab-separated-values'] },
  { uti: 'public.json', mimeTypes: ['application/json'] },
  { uti: 'public.html', mimeTypes: ['text/html'] },
  { uti: 'public.plain-text', mimeTypes: ['text/plain'] },
];

// Mail apps pass on the sender's label, which is often this one.
const UNSPECIFIED_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES = [...FILE_TYPES.flatMap(({ mimeTypes }) => mimeTypes), UNSPECIFIED_MIME_TYPE];

const VIEW_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};

// expo-sharing drops the file of a text/plain SEND intent.
const SEND_MIME_TYPES = MIME_TYPES.filter((mimeType) => mimeType !== 'text/plain');

const DOCUMENT_INFO_PLIST = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Exam timetable',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: FILE_TYPES.map(({ uti }) => uti),
    },
  ],
  // iOS ignores an imported declaration if the system or another app declares the type.
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: ODS_TYPE.uti,
      UTTypeConformsTo: ['public.data', 'public.spreadsheet'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['ods'],
        'public.mime-type': ODS_TYPE.mimeTypes,
      },
    },
  ],
};

module.exports = { DOCUMENT_INFO_PLIST, SEND_MIME_TYPES, VIEW_INTENT_FILTER };
