package roster

import (
	"slices"
	"strings"

	"golang.org/x/text/width"

	"riverpost/server/internal/user"
)

// groupIndex finds groups by the names in a file. A group that does not exist yet has no ID.
type groupIndex struct {
	groupsByName map[string]user.Group
	groupsByKey  map[string]user.Group
	// maxPartCount is the most parts into which splitGroupNames divides an existing group's name.
	maxPartCount int
}

func newGroupIndex(groups []user.Group) groupIndex {
	index := groupIndex{groupsByName: map[string]user.Group{}, groupsByKey: map[string]user.Group{}, maxPartCount: 1}
	for _, group := range groups {
		parts := splitGroupNames(group.Name)
		index.groupsByName[strings.ToLower(group.Name)] = group
		index.groupsByKey[buildGroupKey(parts)] = group
		index.maxPartCount = max(index.maxPartCount, len(parts))
	}
	return index
}

// resolveGroups returns the distinct groups that names refer to.
func (i groupIndex) resolveGroups(names []string) []user.Group {
	var groups []user.Group
	for len(names) > 0 {
		group, partCount := i.resolveFirstGroup(names)
		groups = append(groups, group)
		names = names[partCount:]
	}
	slices.SortFunc(groups, func(first, second user.Group) int { return strings.Compare(first.Name, second.Name) })
	return slices.Compact(groups)
}

// resolveFirstGroup prefers the longest match, so an existing "Health, Wellness" is not divided.
// A new group keeps the spelling of its first occurrence.
func (i groupIndex) resolveFirstGroup(names []string) (group user.Group, partCount int) {
	for partCount = min(len(names), i.maxPartCount); partCount > 0; partCount-- {
		// The name comes first, because existing groups can share a key.
		if group, exists := i.groupsByName[strings.ToLower(strings.Join(names[:partCount], ", "))]; exists {
			return group, partCount
		}
		if group, exists := i.groupsByKey[buildGroupKey(names[:partCount])]; exists {
			return group, partCount
		}
	}
	group = user.Group{Name: names[0]}
	i.groupsByKey[buildGroupKey(names[:1])] = group
	return group, 1
}

// buildGroupKey ignores case, character width, a final period, and the curly apostrophe that phone
// keyboards substitute.
func buildGroupKey(parts []string) string {
	key := strings.ToLower(width.Fold.String(strings.Join(parts, ",")))
	return strings.ReplaceAll(strings.TrimSuffix(key, "."), "’", "'")
}
