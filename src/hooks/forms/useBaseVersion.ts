import { isVersionConflict } from '@wardtally/domain';
import { useState } from 'react';

interface BaseVersion<Version> {
  /** The version to send with a write. */
  baseVersion: Version;
  /** True if the record was changed elsewhere; the form must show the saved one. */
  hasConflict: boolean;
  recordError(error: Error): void;
}

/** Bases writes on the version that the form opened with, until one conflicts. */
export function useBaseVersion<Version extends number | undefined>(
  latestVersion: Version,
): BaseVersion<Version> {
  const [openedVersion] = useState(latestVersion);
  const [hasConflict, setHasConflict] = useState(false);
  return {
    baseVersion: hasConflict ? latestVersion : openedVersion,
    hasConflict,
    recordError(error) {
      if (isVersionConflict(error)) {
        setHasConflict(true);
      }
    },
  };
}
