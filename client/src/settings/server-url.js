import { ApiFailure } from '../api/failure.js';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const LOCAL_HOST = /^(localhost$|127\.|10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.|\[::1\]$)|\.local$/;
const DEFAULT_PORTS = { http: 80, https: 443 };

/**
 * A typed or pasted address as `scheme://host[:port]`. With no scheme it is HTTPS, unless the host is on the
 * local network. React Native's URL class is too partial to do this.
 */
export function readServerUrl(typed) {
  const [, typedScheme, host, port] =
    ADDRESS.exec(
      String(typed ?? '')
        .trim()
        .toLowerCase(),
    ) ?? [];
  if (!host || Number(port) > 65535) {
    const message = 'Enter an address such as convoy.example.com or 192.168.1.20:8000.';
    throw new ApiFailure({ code: 'invalid_request', message, fields: { serverUrl: message } });
  }
  const isPublicName = /[a-z]/.test(host) && !/^(localhost$|\[)|\.local$/.test(host);
  const scheme = typedScheme ?? (!isPublicName && LOCAL_HOST.test(host) ? 'http' : 'https');
  return `${scheme}://${host}${port && Number(port) !== DEFAULT_PORTS[scheme] ? `:${Number(port)}` : ''}`;
}
