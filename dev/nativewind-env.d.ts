/// <reference path="../mobile/nativewind-env.d.ts" />
