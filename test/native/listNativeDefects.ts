import {screen} from '@testing-library/react-native';

function listNodeDefects(node): string[] {
  return (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') {
      return listNodeDefects(child);
    }
    return node.type === 'Text'
      ? []
      : [`The string "${child}" is a child of ${node.type}.`];
  });
}

/** Lists strings outside Text, which a browser draws and a phone rejects. */
export function listNativeDefects(): string[] {
  return [screen.toJSON()].flat().flatMap(listNodeDefects);
}
