import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const SIZE_PROPERTY = {
  type: 'property',
  key: 'AsyncStorage_db_size_in_MB',
  value: '512',
} as const;

/** Raises AsyncStorage's limit on Android from 6 MB, which about 15 recorded hours would fill. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== SIZE_PROPERTY.key,
    );
    gradleConfig.modResults = [...otherItems, SIZE_PROPERTY];
    return gradleConfig;
  });

export default withStorageSize;
