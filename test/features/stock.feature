Feature: Stock never goes below zero

  Background:
    Given a material with a reorder level of 50

  Scenario: A back-dated issue must fit every later day too
    When 100 is received 20 days ago
    And 80 is issued 11 days ago
    And 50 is received 1 days ago
    Then an issue of 30 dated 16 days ago is blocked
    When 20 is issued 16 days ago
    Then 50 is on hand

  Scenario: Nothing can be issued before it arrived
    When 100 is received 2 days ago
    Then an issue of 1 dated 3 days ago is blocked

  Scenario: What is rejected never enters stock
    When 40 is accepted and 60 rejected
    Then an issue of 70 dated 0 days ago is blocked
    And 40 is on hand

  Scenario: Two issues at once, one of them from an outbox
    When 10 is received 0 days ago
    And 7 is issued directly and through an outbox at once
    Then 3 is on hand

  Scenario: Fifty issues at once
    When 100 is received 0 days ago
    And 50 issues of 3 are sent at once
    Then 33 of them pass and the rest are refused
    And 1 is on hand

  Scenario: An outbox is sent again after its answer was lost
    When 10 is received 0 days ago
    And an outbox with issues of 4 and 9 and a progress entry is sent twice
    Then both answers are "applied, refused, applied"
    And 6 is on hand
