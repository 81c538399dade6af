import { LIMITS } from '../../../core/contract/limits';
import type { Category } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { textLength } from '../../../core/rules/text';
import { categoryOfKind } from '../../component/line/categories';

const ATTRACTION = /^(beach|culture|garden|landmark|library|museum|park|pool|theater|zoo)$/;
const ERRAND =
  /^(business|consulate|courthouse|government|health care|post office|public safety|school|social services|store)$/;
const TELLS_NOTHING =
  /^(|corner|ferry|hotel|housing|neighborhood|other|pier|place of worship|playground|recreation|station|transport|waterside)$/;

/** Any kind that is not listed here is taken for a cuisine, as most imported kinds are. */
export function suggestCategory({ kind }: Place): Category {
  if (ATTRACTION.test(kind)) return 'attraction';
  if (ERRAND.test(kind) || TELLS_NOTHING.test(kind)) return 'other';
  return categoryOfKind(kind) ?? 'food';
}

/** The place's name: two people who accept it are then offered each other's line. */
export function suggestTitle({ name }: Place): string {
  const title = textLength(name) < LIMITS.title.min ? `Line at ${name}` : name;
  return [...title].slice(0, LIMITS.title.max).join('');
}
