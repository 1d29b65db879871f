/**
 * What Gradle or CocoaPods fetch, and what PDFium's and Skia's binaries contain. No installed package
 * has these licence files, so the list is kept by hand.
 */
export const NATIVE_LIBRARIES: Record<string, { name: string; notice: string }[]> = {
  'Apache-2.0': [
    { name: 'Android Image Cropper', notice: 'Copyright Arthur Teplitzki and Edmodo, Inc.' },
    { name: 'AndroidPdfViewer', notice: 'Copyright Bartosz Schiller' },
    { name: 'AndroidSVG', notice: 'Copyright Paul LeBeau, Cave Rock Software Ltd.' },
    { name: 'AndroidX', notice: 'Copyright The Android Open Source Project' },
    { name: 'Apache Commons', notice: 'Copyright The Apache Software Foundation' },
    { name: 'APNG4Android', notice: 'Copyright Zhou Pengfei' },
    { name: 'AppAuth', notice: 'Copyright Google Inc.' },
    { name: 'fbjni', notice: 'Copyright Meta Platforms, Inc. and affiliates' },
    { name: 'Firebase Cloud Messaging', notice: 'Copyright Google LLC' },
    { name: 'Folly', notice: 'Copyright Meta Platforms, Inc. and affiliates' },
    { name: 'Glide Transformations', notice: 'Copyright Wasabeef' },
    { name: 'Google Sign-In for iOS', notice: 'Copyright Google LLC' },
    { name: 'Gson', notice: 'Copyright Google Inc.' },
    { name: 'Kotlin', notice: 'Copyright JetBrains s.r.o. and contributors' },
    { name: 'Material Components', notice: 'Copyright The Android Open Source Project' },
    { name: 'OkHttp, Okio and zstd-kmp', notice: 'Copyright Square, Inc.' },
    { name: 'PdfiumAndroid', notice: 'Copyright Bekket McClane, Bartosz Schiller and John Gray' },
    { name: 'ShortcutBadger', notice: 'Copyright Leo Lin' },
    { name: 'SoLoader', notice: 'Copyright Meta Platforms, Inc. and affiliates' },
  ],
  'BSD-2-Clause': [
    { name: 'dav1d', notice: 'Copyright VideoLAN and dav1d authors' },
    { name: 'Glide', notice: 'Copyright Google, Inc.' },
    { name: 'libavif', notice: 'Copyright Joe Drago' },
    { name: 'OpenJPEG', notice: 'Copyright Université catholique de Louvain and contributors' },
  ],
  'BSD-3-Clause': [
    { name: 'double-conversion', notice: 'Copyright the V8 project authors' },
    { name: 'glog', notice: 'Copyright Google Inc.' },
    { name: 'libwebp', notice: 'Copyright Google Inc.' },
    { name: 'PDFium', notice: 'Copyright The PDFium Authors' },
    { name: 'Zstandard', notice: 'Copyright Meta Platforms, Inc. and affiliates' },
  ],
  MIT: [
    { name: 'Brotli', notice: 'Copyright the Brotli Authors' },
    { name: 'Expat', notice: 'Copyright Thai Open Source Software Center Ltd and contributors' },
    { name: 'fast_float', notice: 'Copyright The fast_float authors' },
    { name: 'fmt', notice: 'Copyright Victor Zverovich and contributors' },
    { name: 'HarfBuzz', notice: 'Copyright Google, Inc., Behdad Esfahbod and contributors' },
    { name: 'Hermes and Fresco', notice: 'Copyright Meta Platforms, Inc. and affiliates' },
    { name: 'Little CMS', notice: 'Copyright Marti Maria Saguer' },
    { name: 'Pika', notice: 'Copyright Łukasz Kosmaty' },
    { name: 'SDWebImage and its coders', notice: 'Copyright Olivier Poitrey and contributors' },
  ],
  FTL: [{ name: 'FreeType', notice: 'Ramak is based in part on the work of the FreeType Team.' }],
  IJG: [
    {
      name: 'libjpeg-turbo',
      notice: 'Ramak is based in part on the work of the Independent JPEG Group.',
    },
  ],
};

/** The credit whose terms stand for each licence. FTL and IJG ask for the notice alone. */
export const TERMS_TAKEN_FROM: Partial<Record<string, string>> = {
  'Apache-2.0': 'Material Symbols',
  'BSD-2-Clause': 'css-select',
  'BSD-3-Clause': 'Skia',
  MIT: 'react',
};
