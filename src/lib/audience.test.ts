import { ALL_FRIENDS, describeAudience, listViewers, toggleGroup } from './audience';

const friends = ['ben', 'cleo', 'dan'].map((id) => ({ id, displayName: id, avatarKey: null }));
const groups = [
    {
        id: 'family',
        name: 'Family',
        memberIds: ['ben', 'formerFriend'],
        ownerId: '',
        createdAt: '',
    },
    { id: 'work', name: 'Work', memberIds: ['ben', 'cleo'], ownerId: '', createdAt: '' },
];

function selectGroups(...groupIds: string[]) {
    return { audience: 'groups' as const, groupIds };
}

test('the viewers of groups are their members who are still friends, each once', () => {
    const viewers = listViewers(selectGroups('family', 'work'), friends, groups);

    expect(viewers.map(({ id }) => id)).toEqual(['ben', 'cleo']);
});

test('a deleted group has no viewers', () => {
    expect(listViewers(selectGroups('deleted'), friends, groups)).toEqual([]);
});

test.each([
    { selection: ALL_FRIENDS, expected: 'All mutual friends' },
    { selection: selectGroups('work', 'deleted', 'family'), expected: 'Family, Work' },
    { selection: selectGroups('deleted'), expected: 'Only you' },
])('describes an audience as "$expected"', ({ selection, expected }) => {
    expect(describeAudience(selection, groups)).toBe(expected);
});

test('does not claim "Only you" before the groups have loaded', () => {
    expect(describeAudience(selectGroups('family'), undefined)).toBe('Chosen groups');
});

test('selecting a group replaces all friends', () => {
    expect(toggleGroup(ALL_FRIENDS, 'work', groups)).toEqual(selectGroups('work'));
});

test('deselecting the last group does not select all friends', () => {
    expect(toggleGroup(selectGroups('work'), 'work', groups)).toEqual(selectGroups());
});
