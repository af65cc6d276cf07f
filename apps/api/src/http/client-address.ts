import { isIPv4 } from 'node:net';
import ipaddr from 'ipaddr.js';

/** One subscriber commonly controls a whole /56, and could use a new address for each guess. */
const IPV6_PREFIX_LENGTH = 56;

/** Returns what rate limits count as one client: an IPv4 address or an IPv6 network. */
export function normalizeClientAddress(address = ''): string {
  if (isIPv4(address)) return address;
  // A closed socket has no address, and a proxy can forward any text.
  if (!ipaddr.IPv6.isValid(address)) return 'unknown';

  const ipv6 = ipaddr.IPv6.parse(address);
  if (ipv6.isIPv4MappedAddress()) return ipv6.toIPv4Address().toString();
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`);
  return `${network.toString()}/${IPV6_PREFIX_LENGTH}`;
}
