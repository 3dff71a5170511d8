import { zReactionRequest } from '../../api/generated/schemas';
import { formatExactPrice, MINUS_SIGN } from '../../format';

const SIGNED_TEXT_PATTERN = /^\s*(?:([-−–])|\+)?(.*)/;

export const shockSchema = zReactionRequest.shape.shockPct;

/** "12.5" or "1,500": `value` with the decimals that it needs. */
export const formatExactNumber = value => formatExactPrice(value, 0);

/** "+20", "−12.5" or "0". */
export const formatShock = shockPct =>
  (shockPct > 0 ? '+' : '') + formatExactNumber(shockPct);

export const formatShockPercent = shockPct => `${formatShock(shockPct)}%`;

/** Inverts the sign of `text`, which may be empty or incomplete. */
export const invertSign = text => {
  const [, minusSign, magnitude] = text.match(SIGNED_TEXT_PATTERN);
  return (minusSign ? '+' : MINUS_SIGN) + magnitude;
};

export const isShockable = ({ elasticity, halfLifeWeeks }) =>
  elasticity !== undefined && halfLifeWeeks !== undefined;
