/// <reference types="nativewind/types" />
/// <reference types="expo/types" />

// NativeWind ships an empty declaration file for its Tailwind preset.
declare module 'nativewind/preset';
