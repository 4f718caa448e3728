// Lets other apps, such as a messenger, open or share a file in this one. services/files/incoming.ts receives it.
import { withInfoPlist, withMainActivity, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** The types that iOS does not know, with the identifiers that their makers gave them. */
const DECLARED = [
  { id: 'com.google.earth.kml', extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml', is: 'public.xml' },
  { id: 'com.google.earth.kmz', extension: 'kmz', mimeType: 'application/vnd.google-earth.kmz', is: 'public.data' },
  { id: 'com.topografix.gpx', extension: 'gpx', mimeType: 'application/gpx+xml', is: 'public.xml' },
  { id: 'public.geojson', extension: 'geojson', mimeType: 'application/geo+json', is: 'public.json' },
];

/** Shapefiles and backups are zips. Another app may have declared KML or GPX under a name of its own, but as XML. */
const IOS_TYPES = [...DECLARED.map(({ id }) => id), 'com.adobe.pdf', 'public.zip-archive', 'public.json', 'public.xml'];

const MIME_TYPES = [
  ...DECLARED.map(({ mimeType }) => mimeType),
  ...['pdf', 'zip', 'x-zip-compressed', 'json', 'xml', 'gpx'].map((subtype) => `application/${subtype}`),
  'text/xml',
  // What messengers call every type that they do not know.
  'application/octet-stream',
];

/** Its share sheet then lists the app, with no share extension, which would need an app group of each team's own. */
const withDocumentTypes: ConfigPlugin = (base) =>
  withInfoPlist(base, (config) => {
    Object.assign(config.modResults, {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Boundaries, maps and backups',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: IOS_TYPES,
        },
      ],
      UTImportedTypeDeclarations: DECLARED.map(({ id, extension, mimeType, is }) => ({
        UTTypeIdentifier: id,
        UTTypeDescription: extension.toUpperCase(),
        UTTypeConformsTo: [is],
        UTTypeTagSpecification: { 'public.filename-extension': [extension], 'public.mime-type': [mimeType] },
      })),
      // So the app is handed a copy, which it may move.
      LSSupportsOpeningDocumentsInPlace: false,
    });
    return config;
  });

const ACTIVITY_METHODS = `
  // expo-sharing can tell a file's name, but takes only shared files. So an opened file is made a shared one.
  private fun shareOpenedFile(intent: Intent) {
    val file = intent.data
    if (intent.action != Intent.ACTION_VIEW || file == null || file.scheme != "content") return
    intent.setAction(Intent.ACTION_SEND).setType("application/octet-stream").putExtra(Intent.EXTRA_STREAM, file)
  }

  override fun onNewIntent(intent: Intent) {
    shareOpenedFile(intent)
    super.onNewIntent(intent)
  }
`;

const ON_CREATE = `shareOpenedFile(intent)
    // Android hands over the first intent again when it brings the app back, and the file must not be imported twice.
    val broughtBack = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (broughtBack && intent.action == Intent.ACTION_SEND) intent.action = Intent.ACTION_MAIN
    `;

function insertBefore(source: string, anchor: RegExp, addition: string): string {
  if (!anchor.test(source)) throw new Error(`Open with needs ${anchor} in MainActivity.kt`);
  return source.replace(anchor, (found) => addition + found);
}

const withOpenedAsShared: ConfigPlugin = (base) =>
  withMainActivity(base, (config) => {
    let source = config.modResults.contents;
    if (source.includes('shareOpenedFile')) return config;
    source = insertBefore(source, /^import /m, 'import android.content.Intent\n');
    source = insertBefore(source, /super\.onCreate\(/, ON_CREATE);
    config.modResults.contents = insertBefore(source, /}\s*$/, ACTIVITY_METHODS);
    return config;
  });

const withOpenWith: ConfigPlugin = (base) => {
  const data = MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType }));
  const intentFilters = [
    { action: 'VIEW', category: ['DEFAULT'], data },
    // expo-dev-client puts its link into the VIEW filters that it finds, and one that lists types matches no link.
    { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'] },
  ];
  const android = { ...base.android, intentFilters };
  return withPlugins({ ...base, android }, [
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: MIME_TYPES } }],
    withOpenedAsShared,
    withDocumentTypes,
  ]);
};

export default withOpenWith;
