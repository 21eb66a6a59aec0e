import { useRuntime } from './useRuntime';

/**
 * Returns `url` when it belongs to the app's media store, otherwise null. Members write these
 * URLs, and any other would let one make other members' phones contact their server.
 */
export function useImageUrl(url) {
  const { imageUrlPrefix } = useRuntime().config;
  const isTrusted =
    url?.startsWith(imageUrlPrefix) && /^[\w-]+(\.jpg)?$/.test(url.slice(imageUrlPrefix.length));
  return isTrusted ? url : null;
}
