// ExifReader documents this entry for React Native, because its main one requires Node modules.
declare module 'exifreader/src/exif-reader' {
  export * from 'exifreader';
}
